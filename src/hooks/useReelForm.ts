import { useState } from 'react';

import type { ReelFormState } from '../components/reel/ReelForm';
import { MAX_REEL_PHOTO_COUNT, MIN_REEL_PHOTO_COUNT } from '../constants/limits';
import { getFieldError } from '../domain/fieldErrors';
import { chooseDefaultYear } from '../domain/moment/yearCounts';
import {
  chooseInitialScope,
  countPhotosByYear,
  listScopeMoments,
  preselectPhotoIds,
  type ReelScope,
} from '../domain/reel/reelScopes';
import { getDefaultReelTitle } from '../domain/reel/reelWording';
import type { ReelContent } from '../services/reelSlideshow';
import { titleSchema } from '../types/fieldSchemas';
import { useJournal } from './useJournal';
import { usePhotoSelection } from './usePhotoSelection';

interface ReelFormResult {
  form: ReelFormState;
  content: ReelContent;
  hasChanges: boolean;
}

export function useReelForm(requestedScope: Partial<ReelScope>): ReelFormResult {
  const { months, people } = useJournal();
  // Fixed while the form is open, so that the photos in scope do not change under the user.
  const [now] = useState(() => new Date());
  const [yearCounts] = useState(() => countPhotosByYear(months, now));
  const defaultYear = chooseDefaultYear(yearCounts, MIN_REEL_PHOTO_COUNT, now);
  const [scope, setScope] = useState(() => chooseInitialScope(months, requestedScope, defaultYear, now));
  const [typedTitle, setTypedTitle] = useState<string>();
  const [showCaptions, setShowCaptions] = useState(true);

  const moments = listScopeMoments(months, scope, now);
  const selection = usePhotoSelection({
    scopeKey: `${scope.scope}/${scope.scopeRef}`,
    moments,
    preselectedIds: preselectPhotoIds(moments, people, scope),
    maxCount: MAX_REEL_PHOTO_COUNT,
  });
  const defaultTitle = getDefaultReelTitle(scope, people);
  const title = typedTitle?.trim() || defaultTitle;

  return {
    form: {
      scope,
      people,
      years: yearCounts.map(({ year }) => year),
      defaultYear,
      defaultTitle,
      titleText: typedTitle ?? defaultTitle,
      titleError: getFieldError(titleSchema, title),
      showCaptions,
      selection,
      setScope,
      setTitleText: setTypedTitle,
      setShowCaptions,
    },
    content: { title, showCaptions, photos: selection.selectedPhotos },
    hasChanges: selection.isEdited || title !== defaultTitle,
  };
}
