import { createRoot } from 'react-dom/client';

import App from '../App';
import { createBrowserServices } from './adapters/browser-services';

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with the id "root"');
}

const services = createBrowserServices(import.meta.env.VITE_API_URL);

createRoot(rootElement).render(<App services={services} />);
