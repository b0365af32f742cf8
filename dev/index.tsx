import './filterLibraryLogs';
import './keepCoveredScreenLayout';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => <App services={services} />);
