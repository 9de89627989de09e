import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ComponentProps, type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/useTheme';
import type { Disclosure } from '@/hooks/useDisclosure';
import { logError } from '@/lib/logError';

import { IconButton } from './IconButton';
import { DenseText } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  disclosure: Disclosure;
  /** The height of a scrolling sheet, as a fraction of the window. */
  heightRatio?: number;
}

interface SheetFrameProps extends SheetProps {
  /** With a scrollable the sheet has a fixed height; without one it fits its content. */
  scrollableRef?: ComponentProps<typeof BottomSheet>['scrollableRef'];
}

/** A bottom sheet that is mounted only while it is open or closing. */
export function SheetFrame({
  title,
  disclosure,
  heightRatio = 0.9,
  scrollableRef,
  children,
}: SheetFrameProps) {
  const { t } = useTranslation();
  const { isOpen, close } = disclosure;
  const sheetRef = useRef<BottomSheetRef>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) sheetRef.current?.present().catch(logError);
    else sheetRef.current?.dismiss().then(() => setIsMounted(false), logError);
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <BottomSheet
      ref={sheetRef}
      detents={[scrollableRef ? heightRatio : 'auto']}
      scrollableRef={scrollableRef}
      style={scrollableRef && { flex: 1 }}
      grabber={false}
      onDidDismiss={() => {
        setIsMounted(false);
        close();
      }}
    >
      <BottomSheet.Content
        aria-label={title}
        aria-labelledby={undefined}
        aria-describedby={undefined}
        className={scrollableRef ? 'flex-1 p-0' : 'p-0'}
      >
        <BottomSheet.Header className="flex-row items-center gap-3 p-4 pl-5">
          <DenseText role="heading" size={20} className="flex-1 font-bold">
            {title}
          </DenseText>
          <IconButton icon={X} label={t('actions.close')} onPress={close} />
        </BottomSheet.Header>
        <BottomSheet.Body className={scrollableRef ? 'h-0 grow' : 'gap-4 px-4 pb-4'}>
          {children}
        </BottomSheet.Body>
      </BottomSheet.Content>
    </BottomSheet>
  );
}

const SHORT_WINDOW_HEIGHT = 700;

/** A sheet that scrolls if it has a `heightRatio`, the text is large or the window is short. */
export function Sheet({ heightRatio, children, ...props }: SheetProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const { isLargeText } = useTheme();
  const needsFullHeight = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isLargeText;

  if (!heightRatio && !needsFullHeight) return <SheetFrame {...props}>{children}</SheetFrame>;
  return (
    <SheetFrame
      {...props}
      heightRatio={needsFullHeight ? undefined : heightRatio}
      scrollableRef={scrollViewRef}
    >
      <ScrollView ref={scrollViewRef} contentContainerClassName="gap-4 px-4 pb-4">
        {children}
      </ScrollView>
    </SheetFrame>
  );
}
