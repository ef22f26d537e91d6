import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { NO_PHONE } from '../phone/SimulatedPhone';
import { browserServices } from './browserServices';
import { readComputer, readSimulatedPhone } from './Computer';
import { leaveSwipesToViewer } from './leaveSwipesToViewer';
import { text } from './texts';

function element(id: string): HTMLElement {
  const found = document.getElementById(id);
  if (!found) throw new Error(`The page has no #${id}`);
  return found;
}

Promise.all([readComputer(), readSimulatedPhone()]).then(([{ roots }, phone]) => {
  function showStrip(isEngineRunning: boolean): void {
    const warning = isEngineRunning ? [] : [text('engineStopped')];
    element('strip').textContent = [
      text('folder', { folder: roots.join(', ') }),
      ...(phone ? [text('simulatedPhone')] : []),
      ...warning,
    ].join('\n');
  }
  document.title = text('title');
  showStrip(true);
  createRoot(element('app')).render(
    <App
      services={browserServices({ roots, phone: phone ?? NO_PHONE, onEngineState: showStrip })}
    />,
  );
});

leaveSwipesToViewer();
