import { useTranslation } from 'react-i18next';
import { useObservable } from '@/hooks/useObservable';
import { overlays } from '@/store/overlays';
import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows what `showMenu` and `confirm` ask. */
export function MenuHost() {
  const { t } = useTranslation();
  const menu = useObservable(overlays.menu);
  if (!menu) return null;

  const closeThen = (next?: () => void) => () => {
    overlays.menu.set(null);
    next?.();
  };
  const cancel = closeThen(menu.onCancel);
  return (
    <Sheet
      open
      title={menu.title}
      onClose={cancel}
      footer={<Button variant="inverse" label={t('common.cancel')} onPress={cancel} />}
    >
      {menu.message ? (
        <Text tone="muted" className="px-2 pb-2 text-center web:text-balance">
          {menu.message}
        </Text>
      ) : null}
      {menu.items.map(({ danger, onPress, ...item }, index) => (
        <Row
          key={index}
          {...item}
          tint={danger ? 'danger' : 'accent'}
          trailing={null}
          onPress={closeThen(onPress)}
          className="bg-page"
        />
      ))}
    </Sheet>
  );
}
