import { ModalSheet } from '../common/ModalSheet';
import type { LocationRef } from '../../types/location.types';
import { WatchOptionsForm } from './WatchOptionsForm';

interface WatchOptionsSheetProps {
  location: LocationRef;
  onDismiss(): void;
}

/** Opens when it mounts. */
export const WatchOptionsSheet = ({
  location,
  onDismiss,
}: WatchOptionsSheetProps) => (
  <ModalSheet
    renderContent={closeSheet => (
      <WatchOptionsForm location={location} onClose={closeSheet} />
    )}
    onDismiss={onDismiss}
  />
);
