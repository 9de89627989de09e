import { ListGroup } from 'heroui-native/list-group';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppearingView } from '../AppearingView';
import { Caption } from '../Text';

export function SectionCaption({ children }: { children: string }) {
  return (
    <Caption role="heading" className="px-2 pb-2">
      {children}
    </Caption>
  );
}

export function RowSeparator() {
  return <View className="h-px bg-foreground/8" />;
}

/** Rows with separators between them. The `secondary` variant is for use inside a sheet. */
export function RowGroup({ variant, children }: PropsWithChildren<{ variant?: 'secondary' }>) {
  return (
    <ListGroup variant={variant}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <RowSeparator />}
          {row}
        </>
      ))}
    </ListGroup>
  );
}

export function ListSection({ caption, children }: PropsWithChildren<{ caption?: string }>) {
  return (
    <AppearingView>
      {caption && <SectionCaption>{caption}</SectionCaption>}
      <RowGroup>{children}</RowGroup>
    </AppearingView>
  );
}
