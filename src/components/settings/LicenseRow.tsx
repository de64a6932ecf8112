import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface LicenseRowProps {
  name: string;
  license: string;
  /** Null for a package that publishes no license file. */
  text: string | null;
}

/** A row that expands to the full text of a license. */
export const LicenseRow = ({ name, license, text }: LicenseRowProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text === null) {
    return <ListRow title={name} subtitle={license} />;
  }
  return (
    <>
      <ListRow
        title={name}
        subtitle={license}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
