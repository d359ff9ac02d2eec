import { App } from '@tuvalle/app/src/App';
import { registerRootComponent } from 'expo';

import { ControlPanel } from './panel/ControlPanel';
import { createPreview } from './preview';

// End-to-end tests name their own server in the address, and drive the stand-ins directly.
const testApiUrl = new URLSearchParams(location.search).get('api');
const preview = createPreview(testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '');
window.preview = preview;

registerRootComponent(() => (
    <>
        <App services={preview.services} navigationRef={preview.navigation} />
        {!testApiUrl && <ControlPanel {...preview} />}
    </>
));
