import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { BottomAction } from '../../components/common/BottomAction';
import { FilledButton } from '../../components/common/FilledButton';
import { Surface } from '../../components/common/Surface';
import { TextField } from '../../components/common/TextField';
import { showToast } from '../../components/common/ToastHost';
import { FeedPreviewCard } from '../../components/settings/FeedPreviewCard';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { FeedHelp, OtherFeeds, SampleEvents } from './AddFeedSections';
import { useAddFeedForm } from './useAddFeedForm';

export const AddFeedScreen = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useAddFeedForm();
  const { preview, advertisedFeeds, addedFeed, isChecking } = form;

  // The screen can close only after a render has deactivated `DiscardChangesGuard`.
  useEffect(() => {
    if (addedFeed) {
      const { name } = addedFeed;
      showToast({ message: t('settings.addFeed.added', { name }) });
      navigation.goBack();
    }
  }, [addedFeed, navigation, t]);

  const handleSelectFeed = (url: string) => {
    form.changeAddress(url);
    form.checkAddress();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenLayout title={t('settings.addFeed.title')} hidesOfflineBanner>
        <ScrollContent>
          <Surface style={styles.form}>
            <TextField
              label={t('settings.addFeed.label')}
              placeholder={t('settings.addFeed.placeholder')}
              value={form.address}
              errorMessage={form.errorMessage}
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              enterKeyHint="go"
              inputMode="url"
              readOnly={isChecking}
              onChangeText={form.changeAddress}
              onSubmitEditing={form.checkAddress}
            />
            {!preview && (
              <FilledButton
                label={t(
                  isChecking
                    ? 'settings.sources.checking'
                    : 'settings.addFeed.submit',
                )}
                isBusy={isChecking}
                onPress={form.checkAddress}
              />
            )}
          </Surface>
          {preview && (
            <>
              <FeedPreviewCard
                preview={preview}
                isAdvertised={advertisedFeeds.length > 0}
              />
              <SampleEvents events={preview.sampleEvents} />
            </>
          )}
          <OtherFeeds
            feeds={advertisedFeeds.slice(1)}
            onSelect={handleSelectFeed}
          />
          {!preview && <FeedHelp />}
        </ScrollContent>
        {preview && (
          <BottomAction>
            <FilledButton
              label={t('settings.addFeed.confirm')}
              isDisabled={addedFeed !== null}
              onPress={() => form.addFeed(preview)}
            />
          </BottomAction>
        )}
        <DiscardChangesGuard
          hasChanges={form.address.trim() !== '' && !addedFeed}
        />
      </ScreenLayout>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: { gap: spacing.md, padding: spacing.lg },
});
