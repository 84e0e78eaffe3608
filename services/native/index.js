import {createBookFonts} from '../bookFonts';
import {openStorage} from '../storage';
import {systemClock} from '../systemClock';
import {setNativeAppearance} from './appearance';
import {bibleText} from './bibleText';
import {createBilling} from './billing';
import {crashReporter} from './crashReporter';
import {createRegionMap} from './createRegionMap';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {createGoogleSignIn} from './googleSignIn';
import {haptics} from './haptics';
import {locale} from './locale';
import {location} from './location';
import {media} from './media/media';
import {createNetwork} from './network';
import {readAssetBase64} from './readAssetBase64';
import {createPush} from './push';
import {pdf} from './pdf';
import {screenReader} from './screenReader';
import {createSplashScreen} from './splashScreen';
import {WebView} from './WebView';

/** Returns the device services of iOS and Android. Call it once per process. */
export function createNativeServices({
  googleWebClientId,
  googleIosClientId,
  mapboxAccessToken,
} = {}) {
  return {
    bibleText,
    billing: createBilling(),
    bookFonts: createBookFonts(readAssetBase64),
    clock: systemClock,
    crashReporter,
    DateTimePicker,
    files,
    googleSignIn: createGoogleSignIn({
      webClientId: googleWebClientId,
      iosClientId: googleIosClientId,
    }),
    haptics,
    screenReader,
    locale,
    location,
    media,
    network: createNetwork(),
    openStorage,
    readAssetBase64,
    push: createPush(systemClock),
    pdf,
    RegionMap: createRegionMap(mapboxAccessToken),
    setNativeAppearance,
    splashScreen: createSplashScreen(),
    WebView,
  };
}
