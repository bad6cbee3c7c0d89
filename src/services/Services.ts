import type {AppStateService} from './AppStateService';
import type {CameraService} from './CameraService';
import type {ChartService} from './ChartService';
import type {DisplayService} from './DisplayService';
import type {DocumentService} from './DocumentService';
import type {HapticService} from './HapticService';
import type {ImageService} from './ImageService';
import type {LinkService} from './LinkService';
import type {LocaleService} from './LocaleService';
import type {LocationService} from './LocationService';
import type {MapService} from './MapService';
import type {NetworkService} from './NetworkService';
import type {NotificationService} from './NotificationService';
import type {PhotoFileService} from './PhotoFileService';
import type {PlaceService} from './PlaceService';
import type {RecognitionService} from './RecognitionService';
import type {RouteService} from './RouteService';
import type {SnapshotService} from './SnapshotService';
import type {StorageService} from './StorageService';

/** Everything outside JavaScript that the app depends on. An entry point passes it to `App`. */
export interface Services {
  appState: AppStateService;
  camera: CameraService;
  charts: ChartService;
  display: DisplayService;
  documents: DocumentService;
  haptics: HapticService;
  images: ImageService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  maps: MapService;
  network: NetworkService;
  notifications: NotificationService;
  photoFiles: PhotoFileService;
  places: PlaceService;
  recognition: RecognitionService;
  routes: RouteService;
  snapshot: SnapshotService;
  storage: StorageService;
}
