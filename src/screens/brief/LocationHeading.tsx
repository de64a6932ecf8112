import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { useLocationFormatters } from '../../hooks/useLocationFormatters';
import { useOpenLocation } from '../../hooks/useOpenLocation';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import type { LocationRef } from '../../types/location.types';

interface LocationHeadingProps {
  location: LocationRef;
  caption?: string;
  /** Shown opposite the name. */
  children: ReactNode;
}

/** A section heading that opens the location's page. */
export const LocationHeading = ({
  location,
  caption,
  children,
}: LocationHeadingProps) => {
  const { formatLocationLabel } = useLocationFormatters();
  const openLocation = useOpenLocation();
  return (
    <Touchable onPress={() => openLocation(location)} style={styles.heading}>
      <View style={styles.name}>
        <AppText variant="section" role="heading">
          {formatLocationLabel(location)}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
  },
  name: { flexShrink: 1 },
});
