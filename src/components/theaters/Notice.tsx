import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import type { IconSymbol } from '../../theme/symbols';
import { Banner } from '../common/Banner';

/** A banner between the cards of a screen. */
export const Notice = (props: IconSymbol & { message: string }) => (
  <View style={styles.frame}>
    <Banner {...props} />
  </View>
);

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden' },
});
