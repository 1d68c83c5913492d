import { DocumentUploadScreen } from './DocumentUploadScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';

export const documentScreens = { DocumentUpload: DocumentUploadScreen, DocumentViewer: DocumentViewerScreen };
