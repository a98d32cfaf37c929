import { useSyncExternalStore } from 'react';
import { getLocalTime } from '../../../src/domain/routing/getLocalTime';
import type { Clock } from '../../../src/services/clock';
import { formatClockTime } from '../../standIns/formatClockTime';

const CLOCK_POLL_INTERVAL_MS = 250;

function subscribeToInterval(listener: () => void): () => void {
  const timerId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timerId);
}

function formatStatusTime(clock: Clock): string {
  const nowMs = clock.getNowMs();
  const { minuteOfDay } = getLocalTime(nowMs, clock.getUtcOffsetMinutes(nowMs));
  return formatClockTime(minuteOfDay, clock).replace(/\s[ap]m$/, '');
}

export function StatusBar({ clock }: { clock: Clock }) {
  const time = useSyncExternalStore(subscribeToInterval, () => formatStatusTime(clock));
  // The time is CSS content, so that a test's text query matches the app only.
  return (
    <div className="status-bar" aria-hidden>
      <span className="status-time" data-time={time} />
      <span className="dynamic-island" />
      <svg className="status-icons" viewBox="0 0 76 13" fill="currentColor">
        {[4.5, 7, 9.5, 12].map((barHeight, index) => (
          <rect
            key={index}
            x={index * 5}
            y={12.5 - barHeight}
            width={3}
            height={barHeight}
            rx={1}
          />
        ))}
        <g fill="none" stroke="currentColor" strokeWidth={2}>
          <path d="M25.5 4.8a10.6 10.6 0 0 1 15 0M28.3 7.7a6.6 6.6 0 0 1 9.4 0" />
          <rect x={48.5} y={0.5} width={24} height={12} rx={3.8} strokeWidth={1} opacity={0.4} />
        </g>
        <path d="M33 12.7 30.3 10a3.8 3.8 0 0 1 5.4 0Z" />
        <rect x={50} y={2} width={21} height={9} rx={2.5} />
        <path d="M74 4.5a2.2 2.2 0 0 1 0 4Z" opacity={0.4} />
      </svg>
    </div>
  );
}
