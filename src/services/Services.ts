import type { AxiosRequestConfig } from 'axios';
import type { Entitlement, Language, Stage } from '@/src/domain';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getTime(): Date;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface AlertDetails {
  stockName: string;
  /** True when the stage comes from an unfinished candle. */
  isIntraday: boolean;
  language: Language;
}

export interface Notifier {
  requestPermission(): Promise<PermissionState>;
  permissionState(): Promise<PermissionState>;
  schedule(code: string, stage: Stage, details: AlertDetails): Promise<void>;
  /** Reports the code of each tapped alert, including the one that launched the app. */
  addTapListener(listener: (code: string) => void): Unsubscribe;
}

export interface Plan {
  productId: string;
  /** The monthly price as the store formats it. */
  price: string;
}

export type StoreEntitlement = Omit<Entitlement, 'lastVerifiedAt'>;

/** Every method rejects when the store is unavailable. */
export interface Billing {
  getPlan(): Promise<Plan>;
  /** Resolves to an inactive entitlement when the user cancels. */
  purchase(): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
}

export type AdOutcome = 'completed' | 'closedEarly' | 'failed';

export interface AdProvider {
  showRewarded(): Promise<AdOutcome>;
}

export interface SpeechOptions {
  language: Language;
  voiceId: string;
  rate: number;
}

export interface Speech {
  /** Resolves to null when the device has no voice for `language`. */
  findVoiceId(language: Language): Promise<string | null>;
  /** Resolves when the sentence ends or is stopped, and rejects when the engine fails. */
  speakSentence(sentence: string, options: SpeechOptions): Promise<void>;
  stopSpeaking(): void;
}

export interface Haptics {
  signalSuccess(): void;
}

export interface Connectivity {
  addListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Call while the entry module loads: the OS can start the app without mounting a view. */
  registerTask(task: () => Promise<void>): void;
}

/** Everything that the app takes from the device and the network. An entry point provides it. */
export interface Services {
  backend: Pick<AxiosRequestConfig, 'baseURL' | 'adapter'>;
  storage: ListableStorage;
  secureStorage: KeyValueStorage;
  clock: Clock;
  notifier: Notifier;
  billing: Billing;
  ads: AdProvider;
  speech: Speech;
  haptics: Haptics;
  connectivity: Connectivity;
  backgroundScheduler: BackgroundScheduler;
  getDeviceLanguage(): Language;
  createUuid(): string;
}
