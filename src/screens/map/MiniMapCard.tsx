import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Divider } from '../../components/common/Divider';
import { Surface } from '../../components/common/Surface';
import { TextButton } from '../../components/common/TextButton';
import { Touchable } from '../../components/common/Touchable';
import { MiniMap, type MiniMapProps } from '../../components/maps/MiniMap';
import { useTranslation } from '../../contexts/TranslationContext';
import { useOpenMap } from '../../hooks/useOpenMap';
import { spacing } from '../../theme/metrics';

interface MiniMapCardProps extends MiniMapProps {
  title?: string;
  caption: string;
}

/** A mini-map above its caption. A tap on the map or on the button opens the Map tab there. */
export const MiniMapCard = ({
  title,
  caption,
  ...mapProps
}: MiniMapCardProps) => {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const handlePress = () => openMap(mapProps.bounds);
  return (
    <Surface>
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        onPress={handlePress}
      >
        <MiniMap {...mapProps} />
      </Touchable>
      <Divider />
      <View style={styles.footer}>
        <View style={styles.text}>
          {title !== undefined && <AppText variant="headline">{title}</AppText>}
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </View>
        <TextButton label={t('map.miniMap.open')} onPress={handlePress} />
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flexGrow: 1, flexBasis: 150, paddingVertical: spacing.sm },
});
