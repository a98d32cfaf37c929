.phone {
  position: relative;
  flex: none;
  overflow: clip;
  isolation: isolate;
  background: var(--background);
  color: var(--text-primary);
  user-select: none;
}

[data-framed='true'] .phone {
  margin: 14px 0;
  border-radius: 52px;
  box-shadow:
    0 0 0 9px #000000,
    0 0 0 12px light-dark(#8d9491, #3d4240),
    0 24px 60px 8px rgb(0 0 0 / 0.35);
}

.app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.status-bar,
.home-indicator,
.opened-url-banner {
  position: absolute;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 8px;
  font: 13px Outfit-SemiBold;
}

.status-time::before {
  content: attr(data-time);
}

.status-icons {
  width: 62px;
}

[data-dynamic-island='true'] .status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  justify-items: center;
  padding: 0 4px;
  font-size: 17px;
}

[data-dynamic-island='true'] .status-icons {
  width: 76px;
}

[data-dynamic-island='true'] .dynamic-island {
  width: 125px;
  height: 36px;
  border-radius: 18px;
  background: #000000;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.opened-url-banner {
  inset: calc(var(--inset-top) + 4px) 12px auto;
  padding: 11px 16px;
  overflow: hidden;
  border-radius: 20px;
  background: light-dark(#ffffff, #303432);
  box-shadow: 0 8px 28px rgb(0 0 0 / 0.3);
  font: 16px/21px Outfit-SemiBold;
  text-overflow: ellipsis;
  white-space: nowrap;
  animation: show-banner 2.4s ease forwards;
}

.opened-url-banner::before {
  content: 'iOS would now open';
  display: block;
  color: var(--text-secondary);
  font: 13px/17px Outfit-Regular;
}

.opened-url-banner::after {
  content: attr(data-url);
}

@keyframes show-banner {
  0%,
  100% {
    visibility: hidden;
    opacity: 0;
    translate: 0 -24px;
  }

  10%,
  88% {
    visibility: visible;
    opacity: 1;
    translate: 0;
  }
}
