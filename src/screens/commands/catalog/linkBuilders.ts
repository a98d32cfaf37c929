import type { ComponentType } from 'react';
import type { IconName } from '../../../components/Icon';
import type { BuilderFormProps } from './builderForm';
import { DirectionsBuilder } from './DirectionsBuilder';
import { PhoneBuilder } from './PhoneBuilder';
import { ShortcutBuilder } from './ShortcutBuilder';

/** A form that makes a link from the user's input. */
export interface LinkBuilder {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** Further words that a search finds it by. */
  keywords: string;
  Form: ComponentType<BuilderFormProps>;
}

export const LINK_BUILDERS: LinkBuilder[] = [
  {
    title: 'Run a shortcut',
    subtitle: 'Opens any app, even one with no link',
    icon: 'layers-outline',
    keywords: 'shortcuts 快捷指令',
    Form: ShortcutBuilder,
  },
  {
    title: 'Directions to a place',
    icon: 'directions',
    keywords: 'maps navigate route',
    Form: DirectionsBuilder,
  },
  {
    title: 'Call or message a number',
    icon: 'phone-outline',
    keywords: 'phone sms text',
    Form: PhoneBuilder,
  },
];
