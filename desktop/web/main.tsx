import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserServices } from './browserServices';
import { readComputer } from './Computer';
import { text } from './texts';

function element(id: string): HTMLElement {
  const found = document.getElementById(id);
  if (!found) throw new Error(`The page has no #${id}`);
  return found;
}

readComputer().then(({ folder }) => {
  function showStrip(isEngineRunning: boolean): void {
    const warning = isEngineRunning ? [] : [text('engineStopped')];
    element('strip').textContent = [text('folder', { folder }), ...warning].join('\n');
  }
  document.title = text('title');
  showStrip(true);
  createRoot(element('app')).render(<App services={browserServices(showStrip)} />);
});
