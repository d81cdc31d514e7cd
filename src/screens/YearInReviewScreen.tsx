import type { ReactNode } from 'react';

import { Screen } from '../components/common/Screen';

export function YearInReviewScreen(): ReactNode {
  return <Screen title="YearInReview" exitButton="back" />;
}
