import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { FilledButton } from '../../components/common/FilledButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Surface } from '../../components/common/Surface';
import { TextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/ToastHost';
import { ParagraphRow } from '../../components/settings/ParagraphRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { useAddFeedForm } from './useAddFeedForm';

export const AddFeedScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field, errorMessage, isChecking, addedFeed, submitForm } =
    useAddFeedForm();

  // The screen can close only after a render has deactivated `DiscardChangesGuard`.
  useEffect(() => {
    if (addedFeed) {
      const { name } = addedFeed;
      showToast({ message: t('settings.addFeed.added', { name }) });
      navigation.goBack();
    }
  }, [addedFeed, navigation, t]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenLayout title={t('settings.addFeed.title')} hidesOfflineBanner>
        <ScrollContent>
          <Surface style={styles.form}>
            <TextField
              label={t('settings.addFeed.label')}
              placeholder={t('settings.addFeed.placeholder')}
              value={field.value}
              errorMessage={errorMessage}
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              enterKeyHint="go"
              inputMode="url"
              readOnly={isChecking}
              onBlur={field.onBlur}
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
            <FilledButton
              label={t(
                isChecking
                  ? 'settings.sources.checking'
                  : 'settings.addFeed.submit',
              )}
              isBusy={isChecking}
              onPress={submitForm}
            />
          </Surface>
          <RowGroup>
            <ParagraphRow
              title={t('settings.addFeed.findTitle')}
              message={t('settings.addFeed.findMessage')}
              symbol={{ icon: 'rss', hue: 'orange' }}
            />
            <ParagraphRow
              title={t('settings.addFeed.itemsTitle')}
              message={t('settings.addFeed.itemsMessage')}
              symbol={{ icon: 'filter-variant', hue: 'blue' }}
            />
          </RowGroup>
        </ScrollContent>
        <DiscardChangesGuard
          hasChanges={field.value.trim() !== '' && !addedFeed}
        />
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: { gap: spacing.md, padding: spacing.lg },
});
