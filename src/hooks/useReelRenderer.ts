import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { getOverlaySize } from '../components/reel/ReelOverlayCanvas';
import { useDependencies } from '../contexts/DependenciesContext';
import { useLocale } from '../contexts/LocaleContext';
import type { RenderOptions } from '../services/reelSlideshow';
import type { FilePath } from '../types/adapters/fileStore';
import { EncodeError } from '../types/adapters/reelEncoder';
import type { ReelOverlay } from '../types/reelOverlay';
import { useCancellableTask } from './useCancellableTask';

interface OverlayRequest {
  overlay: ReelOverlay;
  onMounted: () => void;
}

interface ReelRenderer {
  /** `undefined` while idle. Otherwise the screen must show a `ReelProgress` with `overlay` and `overlayRef`. */
  progress: number | undefined;
  overlay: ReelOverlay | undefined;
  overlayRef: RefObject<View | null>;
  /** Resolves to `undefined` when it is cancelled. */
  runRender: <Result>(render: (options: RenderOptions) => Promise<Result>) => Promise<Result | undefined>;
  cancelRender: () => void;
}

/** Gives the reel services what only a mounted screen has: progress, cancellation and views to capture. */
export function useReelRenderer(): ReelRenderer {
  const { viewCapture } = useDependencies();
  const formatter = useLocale();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [overlayRequest, setOverlayRequest] = useState<OverlayRequest>();
  const overlayRef = useRef<View>(null);

  // Layout is computed in the commit that precedes this effect, and native views are mounted by the next frame.
  useEffect(() => {
    if (overlayRequest) {
      requestAnimationFrame(overlayRequest.onMounted);
    }
  }, [overlayRequest]);

  async function captureOverlay(overlay: ReelOverlay, targetPath: FilePath, signal: AbortSignal): Promise<void> {
    if (!signal.aborted) {
      await new Promise<void>((resolve) => {
        // An unmounted screen commits nothing, but it does abort `signal`.
        signal.addEventListener('abort', () => resolve());
        setOverlayRequest({ overlay, onMounted: () => resolve() });
      });
    }
    if (signal.aborted || !overlayRef.current) {
      throw new EncodeError('cancelled');
    }
    await viewCapture.captureView(overlayRef.current, { ...getOverlaySize(overlay), format: 'png', targetPath });
  }

  function runRender<Result>(render: (options: RenderOptions) => Promise<Result>): Promise<Result | undefined> {
    return runTask((taskOptions) =>
      render({
        ...taskOptions,
        formatter,
        captureOverlay: (overlay, targetPath) => captureOverlay(overlay, targetPath, taskOptions.signal),
      }),
    );
  }

  return { progress, overlay: overlayRequest?.overlay, overlayRef, runRender, cancelRender: cancelTask };
}
