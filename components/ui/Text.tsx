import { Words } from './primitives';
import type { WordsProps } from './primitives/types';
import { TONES, type Tone } from './tones';

const VARIANTS = {
  display: 'text-display font-black tracking-[-1.5px]',
  title: 'text-title font-black uppercase tracking-[-1px]',
  figure: 'text-title font-black tracking-[-0.5px]',
  heading: 'text-lead font-black tracking-[-0.3px]',
  lead: 'text-lead font-medium',
  name: 'text-name font-black tracking-[-0.3px]',
  body: 'text-body font-medium',
  strong: 'text-body font-bold',
  small: 'text-small font-medium',
  label: 'text-small font-bold',
  button: 'text-small font-black uppercase tracking-[1px]',
  micro: 'text-micro font-bold',
  overline: 'text-micro font-black uppercase tracking-[1.2px]',
};

interface Props extends WordsProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', className = '', ...rest }: Props) {
  return <Words {...rest} className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`} />;
}
