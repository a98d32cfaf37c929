import { Fragment, useState } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { NumberedSteps } from '../../components/NumberedSteps';
import { SectionHeader } from '../../components/SectionHeader';

const GUIDES: { title: string; icon: IconName; steps: string[] }[] = [
  {
    title: 'Action Button',
    icon: 'gesture-tap-button',
    steps: [
      'In the Settings app, tap Action Button.',
      'Swipe to Shortcut and tap the button below it.',
      'Choose Cuehop, then Go.',
    ],
  },
  {
    title: 'Shortcuts app',
    icon: 'layers-outline',
    steps: [
      'In Shortcuts, tap + and search for Cuehop.',
      'Add the action Go. To open one command instead, add “Open URLs” and paste its link.',
      'Name the shortcut and tap Done.',
    ],
  },
  {
    title: 'Back Tap',
    icon: 'gesture-double-tap',
    steps: [
      'Make a shortcut with the action Go, as above.',
      'In the Settings app, tap Accessibility, Touch, then Back Tap.',
      'Tap Double Tap or Triple Tap and choose your shortcut.',
    ],
  },
  {
    title: 'Automation',
    icon: 'robot-outline',
    steps: [
      'In Shortcuts, tap Automation, then +.',
      'Choose a trigger, such as an NFC tag or CarPlay, and let it run immediately.',
      'Add Cuehop’s action Go. Your iPhone must be unlocked to open an app.',
    ],
  },
];

export function SetupGuides() {
  const [expandedTitle, setExpandedTitle] = useState(GUIDES[0]?.title);
  return (
    <>
      <SectionHeader title="Put Go one press away" />
      <ListGroup>
        {GUIDES.map(({ title, icon, steps }) => {
          const isExpanded = title === expandedTitle;
          return (
            <Fragment key={title}>
              <ListRow
                icon={icon}
                title={title}
                aria-expanded={isExpanded}
                trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
                onPress={() => setExpandedTitle(isExpanded ? undefined : title)}
              />
              {isExpanded && <NumberedSteps steps={steps} style={{ paddingTop: 0 }} />}
            </Fragment>
          );
        })}
      </ListGroup>
    </>
  );
}
