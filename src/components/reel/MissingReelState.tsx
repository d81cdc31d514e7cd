import type { ReactNode } from 'react';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface MissingReelStateProps {
  canRebuild: boolean;
  onRebuild: () => void;
  onDelete: () => void;
}

export function MissingReelState({ canRebuild, onRebuild, onDelete }: MissingReelStateProps): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        icons={['image', 'refresh', 'play']}
        title="This video is missing"
        message={
          canRebuild
            ? 'Fondly can make it again from the photos in your journal.'
            : 'Too few of its photos are left in your journal to make it again.'
        }
      >
        {canRebuild ? (
          <Button icon="refresh" label="Rebuild reel" onPress={onRebuild} />
        ) : (
          <Button variant="danger" label="Remove from Reels" onPress={onDelete} />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
