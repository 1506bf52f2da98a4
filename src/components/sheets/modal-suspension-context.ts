import { createContext } from 'react';

/** True while the content is covered. A Modal would draw above the cover, so none may be shown. */
export const ModalSuspensionContext = createContext(false);
