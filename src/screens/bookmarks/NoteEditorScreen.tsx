import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { TextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/ToastHost';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  countCharacters,
  createNoteSchema,
  MAX_NOTE_LENGTH,
} from '../../domain/feed/formSchemas';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectBookmark } from '../../store/selectors/bookmarkSelectors';
import { saveBookmark } from '../../store/thunks/bookmarkThunks';
import { spacing } from '../../theme/metrics';
import type { RootScreenProps } from '../../types/navigation.types';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { ScreenLayout } from '../common/ScreenLayout';

export const NoteEditorScreen = ({
  navigation,
  route,
}: RootScreenProps<'NoteEditor'>) => {
  const { event } = route.params;
  const { t } = useTranslation();
  const { formatEventTitle, formatNumber } = useFormatters();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const bookmark = useAppSelector(state => selectBookmark(state, event.id));

  const max = formatNumber(MAX_NOTE_LENGTH);
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { note: bookmark?.note ?? '' },
    resolver: yupResolver(
      createNoteSchema({ tooLong: t('feed.note.tooLong', { max }) }),
    ),
  });
  const { field, fieldState } = useController({ control, name: 'note' });
  const { isDirty, isSubmitSuccessful } = formState;

  // Leaving from the submit handler would still trigger the discard dialog.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const submitForm = handleSubmit(({ note }) => {
    dispatch(saveBookmark(event, note));
    Keyboard.dismiss();
    if (!bookmark) {
      showToast({ message: t('feed.bookmarks.added') });
    }
  });

  return (
    <ScreenLayout title={t('feed.note.title')} hidesOfflineBanner>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the safe area that BottomAction pads.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <View style={styles.form}>
          <AppText
            variant="headline"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {formatEventTitle(event)}
          </AppText>
          <TextField
            label={t('feed.note.label')}
            placeholder={t('feed.note.privacy')}
            counter={`${formatNumber(countCharacters(field.value))} / ${max}`}
            errorMessage={fieldState.error?.message}
            value={field.value}
            multiline
            autoFocus
            onChangeText={field.onChange}
          />
        </View>
        <BottomAction>
          <FilledButton
            label={t('common.save')}
            isDisabled={!isDirty || fieldState.invalid}
            onPress={submitForm}
          />
        </BottomAction>
      </KeyboardAvoidingView>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  form: { flex: 1, gap: spacing.md, padding: spacing.lg },
});
