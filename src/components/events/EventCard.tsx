import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isSerious } from '../../domain/events/eventPredicates';
import { spacing } from '../../theme/metrics';
import { SEVERITY_HUES } from '../../theme/symbols';
import type { Severity } from '../../types/event.types';
import { Surface } from '../common/Surface';

interface EventCardProps {
  severity: Severity;
  /** Indents the card below the row that has expanded it. */
  isNested?: boolean;
  children: ReactNode;
}

/** The card of one event in a list, with a colored edge at high severity. */
export const EventCard = ({ severity, isNested, children }: EventCardProps) => (
  <Surface
    edgeHue={isSerious({ severity }) ? SEVERITY_HUES[severity] : undefined}
    style={[styles.card, isNested && styles.nestedCard]}
  >
    {children}
  </Surface>
);

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  nestedCard: { marginLeft: spacing.xxl },
});
