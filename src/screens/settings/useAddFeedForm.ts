import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TIMEOUT_MS } from '../../config/sources';
import type { FeedErrorCode } from '../../domain/sources/customFeedErrors';
import {
  createCustomFeedSchema,
  MAX_CUSTOM_FEED_COUNT,
} from '../../domain/sources/customFeedSchema';
import { selectCustomFeeds } from '../../store/selectors/settingsSelectors';
import {
  addCustomFeed,
  cancelFeedCheck,
} from '../../store/thunks/customFeedThunks';
import type { CustomFeed } from '../../types/user.types';
import { SECOND_MS } from '../../utils/time';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';

/** Validates an address, checks its feed and saves it. Unmounting cancels the check. */
export const useAddFeedForm = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const customFeeds = useAppSelector(selectCustomFeeds);
  const [addedFeed, setAddedFeed] = useState<CustomFeed | null>(null);
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isSubmittingRef = useRef(false);

  const formatError = (code: FeedErrorCode) =>
    t(`settings.addFeed.errors.${code}`, {
      max: MAX_CUSTOM_FEED_COUNT,
      seconds: DEFAULT_TIMEOUT_MS / SECOND_MS,
    });
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { url: '' },
    resolver: yupResolver(createCustomFeedSchema(customFeeds, formatError)),
  });
  const { field, fieldState } = useController({ control, name: 'url' });

  useEffect(() => () => dispatch(cancelFeedCheck()), [dispatch]);

  const validateAndAddFeed = handleSubmit(async ({ url }) => {
    const result = await dispatch(addCustomFeed(url));
    if ('feed' in result) {
      setAddedFeed(result.feed);
    } else {
      setError('url', { message: formatError(result.errorCode) });
    }
  });

  const submitForm = async () => {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      await validateAndAddFeed();
      isSubmittingRef.current = false;
    }
  };

  return {
    field,
    errorMessage: fieldState.error?.message,
    isChecking: formState.isSubmitting,
    addedFeed,
    submitForm,
  };
};
