import { StyleSheet, View } from 'react-native';
import type { Hue } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { IconName } from '../../theme/symbols';
import { AppText } from './AppText';
import { FilledButton } from './FilledButton';
import { IconTile } from './IconTile';

interface StatusMessageProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** The empty or error state of a whole list or screen. */
export const StatusMessage = ({
  icon,
  hue = 'blue',
  title,
  message,
  action,
}: StatusMessageProps) => (
  <View style={styles.container}>
    <IconTile icon={icon} hue={hue} size={80} />
    <View style={styles.text}>
      <AppText variant="section" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
    </View>
    {action && <FilledButton {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.sm, maxWidth: 320 },
});
