import { use, type ComponentProps } from 'react';
import { useGo } from '@/hooks/useGo';
import { Beside } from '@/hooks/usePanes';
import { Row } from '../ui/Row';

interface Props extends Pick<ComponentProps<typeof Row>, 'icon' | 'label' | 'hint'> {
  screen: 'Transfer' | 'Appearance' | 'BackgroundRefresh' | 'ReadLater' | 'Usage';
}

/** A line of Settings that opens a screen, and is marked while that stands beside it. */
export function ScreenRow({ screen, ...row }: Props) {
  const go = useGo();
  const open = use(Beside)?.name === screen;
  return (
    <Row
      {...row}
      aria-current={open}
      onPress={() => go(screen)}
      className={`border ${open ? 'border-accent' : 'border-transparent'}`}
    />
  );
}
