import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { GroupLabel } from '../common/GroupLabel';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { TextButton } from '../common/TextButton';

interface NoteCardProps {
  note: string;
  onEdit(): void;
}

export const NoteCard = ({ note, onEdit }: NoteCardProps) => {
  const { t } = useTranslation();
  if (note === '') {
    return (
      <Surface>
        <ListRow
          title={t('feed.note.add')}
          subtitle={t('feed.note.privacy')}
          symbol={{ icon: 'pencil-outline', hue: 'blue' }}
          onPress={onEdit}
        />
      </Surface>
    );
  }
  return (
    <Surface style={styles.card}>
      <View style={styles.heading}>
        <GroupLabel title={t('feed.note.label')} />
        <TextButton
          label={t('feed.note.editShort')}
          aria-label={t('feed.note.edit')}
          icon="pencil-outline"
          onPress={onEdit}
        />
      </View>
      <AppText selectable>{note}</AppText>
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: 2 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
