import { useEffect, useState } from 'react';
import { TextFieldRow } from '../../../components/form/TextFieldRow';
import { ListGroup } from '../../../components/ListGroup';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionFooter } from '../../../components/SectionHeader';
import { COMMAND_COLORS } from '../../../constants/theme';
import { buildPhoneUrl } from '../../../domain/links/buildUrls';
import { formatCommandTitle, type BuilderFormProps } from './builderForm';
import { BuilderLayout } from './BuilderLayout';
import { OptionChips } from './OptionChips';

const ACTIONS = {
  Call: { scheme: 'tel', icon: '📞', note: 'Your iPhone asks before it dials.' },
  Message: { scheme: 'sms', icon: '💬', note: 'Opens a new message to this number.' },
} as const;

type ActionName = keyof typeof ACTIONS;

export function PhoneBuilder({ onBack, onBuild, onDirtyChange }: BuilderFormProps) {
  const [actionName, setActionName] = useState<ActionName>('Call');
  const [phoneNumber, setPhoneNumber] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { scheme, icon, note } = ACTIONS[actionName];
  const url = buildPhoneUrl(scheme, phoneNumber);
  const error = isSubmitted && url === null ? 'Enter a phone number, in digits.' : undefined;

  useEffect(() => onDirtyChange(phoneNumber !== ''), [onDirtyChange, phoneNumber]);

  function buildCommand() {
    setIsSubmitted(true);
    if (url !== null) {
      const title = formatCommandTitle(`${actionName} ${phoneNumber.trim()}`);
      onBuild({ title, url, icon, color: COMMAND_COLORS.green });
    }
  }

  return (
    <BuilderLayout title="Call or message" onBack={onBack} onNext={buildCommand}>
      <ScreenScrollView>
        <OptionChips
          options={['Call', 'Message']}
          selectedOption={actionName}
          onSelect={setActionName}
        />
        <ListGroup>
          <TextFieldRow
            label="Number"
            field={{ value: phoneNumber, setValue: setPhoneNumber, error }}
            placeholder="With its area code"
            autoFocus
            keyboardType="phone-pad"
            onSubmitEditing={buildCommand}
          />
        </ListGroup>
        <SectionFooter text={note} />
      </ScreenScrollView>
    </BuilderLayout>
  );
}
