import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { DEFAULT_TIMEOUT_MS } from '../../config/sources';
import { useTranslation } from '../../contexts/TranslationContext';
import type { FeedErrorCode } from '../../domain/sources/customFeedErrors';
import {
  createCustomFeedSchema,
  MAX_CUSTOM_FEED_COUNT,
} from '../../domain/sources/customFeedSchema';
import type { FeedPreview } from '../../domain/sources/feedPreview';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectCustomFeeds } from '../../store/selectors/settingsSelectors';
import {
  addCustomFeed,
  cancelFeedCheck,
  checkCustomFeed,
  type FeedCheck,
} from '../../store/thunks/customFeedThunks';
import type { CustomFeed } from '../../types/user.types';
import { SECOND_MS } from '../../utils/time';

/** Validates an address, previews its feed and saves it. Unmounting cancels the check. */
export const useAddFeedForm = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const customFeeds = useAppSelector(selectCustomFeeds);
  const [check, setCheck] = useState<FeedCheck>({});
  const [addedFeed, setAddedFeed] = useState<CustomFeed | null>(null);

  const formatError = (code: FeedErrorCode) =>
    t(`settings.addFeed.errors.${code}`, {
      max: MAX_CUSTOM_FEED_COUNT,
      seconds: DEFAULT_TIMEOUT_MS / SECOND_MS,
    });
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { url: '' },
    resolver: yupResolver(createCustomFeedSchema(customFeeds, formatError)),
  });
  const { field, fieldState } = useController({ control, name: 'url' });

  useEffect(() => () => dispatch(cancelFeedCheck()), [dispatch]);

  const changeAddress = (address: string) => {
    field.onChange(address);
    setCheck({});
  };

  const submitForm = handleSubmit(async ({ url }) => {
    setCheck({});
    setCheck(await dispatch(checkCustomFeed(url)));
  });

  useEffect(() => {
    if (check.preview) {
      Keyboard.dismiss();
    }
  }, [check.preview]);

  const addFeed = (preview: FeedPreview) => {
    const errorCode = dispatch(addCustomFeed(preview));
    if (errorCode) {
      setCheck({ errorCode });
    } else {
      setAddedFeed(preview.feed);
    }
  };

  return {
    address: field.value,
    errorMessage:
      fieldState.error?.message ??
      (check.errorCode && formatError(check.errorCode)),
    isChecking: formState.isSubmitting,
    preview: check.preview,
    advertisedFeeds: check.advertisedFeeds ?? [],
    addedFeed,
    changeAddress,
    checkAddress: () => submitForm(),
    addFeed,
  };
};
