import { createContext, use, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

/** On a tablet, another list has taken the tab's place beside the rail. */
export const TabCovered = createContext(false);

/** Once covered, it keeps its layout but is out of the reach of keyboards and screen readers. */
export function Coverable({ covered, className = '', ...rest }: ViewProps & { covered: boolean }) {
  return (
    <View
      {...rest}
      // Were it flattened while uncovered, covering it would move a native stack to a new parent.
      collapsable={false}
      aria-hidden={covered}
      className={`${className} ${covered ? 'web:invisible' : ''}`}
    />
  );
}

export function TabScene({ children }: PropsWithChildren) {
  return (
    <Coverable covered={use(TabCovered)} className="flex-1">
      {children}
    </Coverable>
  );
}
