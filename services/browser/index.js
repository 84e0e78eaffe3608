import {createBookFonts} from '../bookFonts';
import {openStorage} from '../storage';
import {systemClock} from '../systemClock';
import {bibleText} from './bibleText';
import {billing} from './billing';
import {crashReporter} from './crashReporter';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {createGoogleSignIn} from './googleSignIn';
import {haptics} from './haptics';
import {createLaunchLink} from './launchLink';
import {locale} from './locale';
import {location} from './location';
import {media} from './media/media';
import {network} from './network';
import {readAssetBase64} from './readAssetBase64';
import {createPush} from './push';
import {pdf} from './pdf';
import {screenReader} from './screenReader';
import {splashScreen} from './splashScreen';
import {stackConfiguration} from './stackConfiguration';
import {createTabCoordinator} from './tabCoordinator';
import {WebView} from './WebView';

/** Returns the device services of a browser, with the interface of `createNativeServices`. */
export function createBrowserServices({googleWebClientId} = {}) {
  return {
    bibleText,
    billing,
    bookFonts: createBookFonts(readAssetBase64),
    clock: systemClock,
    columnWidth: 640,
    crashReporter,
    DateTimePicker,
    files,
    googleSignIn: createGoogleSignIn(googleWebClientId),
    haptics,
    screenReader,
    launchLink: createLaunchLink(),
    locale,
    location,
    media,
    network,
    openStorage,
    readAssetBase64,
    push: createPush(systemClock),
    pdf,
    RegionMap: null,
    splashScreen,
    stackConfiguration,
    tabCoordinator: createTabCoordinator({
      locks: navigator.locks,
      channel: new window.BroadcastChannel('streamside'),
    }),
    WebView,
  };
}
