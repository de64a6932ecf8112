import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  countCharacters,
  createSearchNameSchema,
  MAX_SEARCH_NAME_LENGTH,
  normalizeSearchName,
} from '../../domain/feed/formSchemas';
import type { FeedFilters, SavedSearch } from '../../types/feed.types';
import { AppText } from '../common/AppText';
import { Dialog } from '../common/Dialog';
import { FilledButton } from '../common/FilledButton';
import { TextField } from '../common/TextField';
import { ModalToast } from '../common/ToastHost';
import { useFilterLabels } from './useFilterLabels';

interface SearchNameDialogProps {
  title: string;
  filters: FeedFilters;
  initialName: string;
  /** The searches whose names are not available. */
  otherSearches: readonly SavedSearch[];
  onSubmit(name: string): void;
  onCancel(): void;
}

export const SearchNameDialog = ({
  title,
  filters,
  initialName,
  otherSearches,
  onSubmit,
  onCancel,
}: SearchNameDialogProps) => {
  const { t } = useTranslation();
  const { describeFilters } = useFilterLabels();
  const inputRef = useRef<TextInput>(null);
  const schema = createSearchNameSchema(otherSearches, {
    required: t('feed.savedSearches.nameRequired'),
    tooLong: t('feed.savedSearches.nameTooLong', {
      max: MAX_SEARCH_NAME_LENGTH,
    }),
    duplicate: t('feed.savedSearches.chooseAnotherName'),
  });
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(schema),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const characterCount = countCharacters(normalizeSearchName(field.value));
  const { submitCount } = formState;
  const submitForm = handleSubmit(({ name }) => onSubmit(name));

  return (
    <Dialog
      title={title}
      overlay={
        fieldState.error?.type === 'unique' && (
          // A new key shows the toast again on each attempt.
          <ModalToast
            key={submitCount}
            message={t('feed.savedSearches.nameExists')}
          />
        )
      }
      ignoresBackdropPress
      // With `autoFocus`, Android focuses the field before the modal's window can open the keyboard.
      onShow={() => inputRef.current?.focus()}
      onDismiss={onCancel}
      buttons={
        <>
          <FilledButton label={t('common.save')} onPress={submitForm} />
          <FilledButton
            label={t('common.cancel')}
            variant="neutral"
            onPress={onCancel}
          />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={t('feed.savedSearches.name')}
        counter={`${characterCount} / ${MAX_SEARCH_NAME_LENGTH}`}
        errorMessage={fieldState.error?.message}
        value={field.value}
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
        {describeFilters(filters)}
      </AppText>
    </Dialog>
  );
};
