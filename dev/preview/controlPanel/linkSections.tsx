import { useState } from 'react';
import { useOpenedUrls } from '../usePreviewState';
import { Chip, Section, type ControllerProps } from './fields';

export function LinksSection({ controller }: ControllerProps) {
  const [url, setUrl] = useState('cuehop://route');
  return (
    <Section title="Deep link">
      <input aria-label="Link URL" value={url} onChange={({ target }) => setUrl(target.value)} />
      <div className="panel-chips">
        <Chip label="Send link" onClick={() => controller.services.linkSource.emit(url)} />
        <Chip
          label="Launch with link"
          onClick={() => controller.relaunchApp({ initialUrl: url })}
        />
      </div>
    </Section>
  );
}

export function OpenedUrlsSection({ controller }: ControllerProps) {
  const openedUrls = useOpenedUrls(controller);
  return (
    <Section title="Opened URLs">
      <div className="panel-log" role="log" aria-label="Opened URLs">
        {openedUrls.length === 0 && <p>Nothing opened yet.</p>}
        <ol>
          {openedUrls.map((url, index) => (
            <li key={index}>{url}</li>
          ))}
        </ol>
      </div>
    </Section>
  );
}
