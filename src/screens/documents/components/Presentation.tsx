import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { FullScreenLayer } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { useContinuousActivity } from '../../../hooks';
import { usePlatform } from '../../../platform';
import type { RecordOf } from '../../../sync';
import { usePresentationLog } from '../usePresentationLog';
import { DocumentPages, PageControls, type DocumentPagesProps } from './DocumentPages';

interface PresentationProps extends DocumentPagesProps {
  /** The visit that the presentation is logged to. */
  visit: RecordOf<'visits'> | undefined;
  onClose: () => void;
}

/** Shows a document in full screen, in either orientation. A tap hides or shows the controls. */
export function Presentation({ visit, onClose, ...pagesProps }: PresentationProps) {
  const { document } = pagesProps;
  const { display } = usePlatform();
  const [isBarHidden, setIsBarHidden] = useState(false);
  useContinuousActivity(!useSession().isLocked);
  usePresentationLog(document.id, visit);

  useEffect(() => {
    display.setOrientationMode('unlocked');
    display.setFullscreen(true);
    return () => {
      display.setOrientationMode('default');
      display.setFullscreen(false);
    };
  }, [display]);

  return (
    <FullScreenLayer
      title={document.title}
      isBarFloating
      isBarHidden={isBarHidden}
      onClose={onClose}
    >
      <DocumentPages {...pagesProps} onPress={() => setIsBarHidden(!isBarHidden)} />
      {!isBarHidden && (
        <View className="absolute bottom-4 self-center rounded-full bg-scrim/80">
          <PageControls {...pagesProps} isOnDark />
        </View>
      )}
    </FullScreenLayer>
  );
}
