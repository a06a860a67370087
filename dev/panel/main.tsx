import { createRoot } from 'react-dom/client';
import { createElement } from '../phone/createElement';
import { loadFonts } from '../phone/fonts';
import { PreviewPage } from './PreviewPage';

await loadFonts();
const container = createElement('div', { className: 'preview' });
document.body.append(container);
createRoot(container).render(<PreviewPage />);
