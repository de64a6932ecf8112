import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../theme/symbols';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FootnoteProps {
  icon: IconName;
  text: string;
}

export const Footnote = ({ icon, text }: FootnoteProps) => (
  <View style={styles.footnote}>
    <Icon name={icon} size={16} />
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
