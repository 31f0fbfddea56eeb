import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {browserPush} from './browserPush';
import {browserDevice} from './device/browserDevice';
import {DevPanel} from './DevPanel';
import './preview.css';

function createRootAt(elementId: string) {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}".`);
  }
  return createRoot(element);
}

// A removed input leaves its caret behind, and Chromium then searches the whole
// page for a valid position at every layout.
addEventListener('focusin', () => {
  if (!document.activeElement?.matches('input, textarea')) {
    getSelection()?.removeAllRanges();
  }
});

createRootAt('app').render(
  <App device={browserDevice} apiUrl={location.origin} push={browserPush} />,
);
createRootAt('dev-panel').render(<DevPanel />);
