import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { startApp } from '../../src/store/startApp';
import { standInViews } from '../standIns/standInViews';
import { PreviewController } from './previewController';
import { PreviewPage } from './PreviewPage';
import './styles/base.css';
import './styles/controlPanel.css';
import './styles/iosControls.css';
import './styles/phone.css';

declare global {
  interface Window {
    /** The handle of the Playwright tests. */
    preview: PreviewController;
  }
}

const root = createRoot(document.getElementById('root') as HTMLElement);

try {
  const controller = new PreviewController();
  const { services } = controller;
  const store = startApp(services);
  window.preview = controller;
  root.render(
    <PreviewPage controller={controller}>
      <App store={store} services={services} nativeViews={standInViews} />
    </PreviewPage>,
  );
} catch (error) {
  root.render(<pre className="startup-error">{String(error)}</pre>);
  throw error;
}
