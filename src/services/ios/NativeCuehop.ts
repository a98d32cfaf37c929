import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** An unknown part is an empty string. */
export interface Placemark {
  lat: number;
  lon: number;
  name: string;
  streetNumber: string;
  street: string;
  district: string;
  city: string;
  region: string;
  country: string;
}

/** The input of React Native's codegen. ios/Cuehop/CuehopModule.mm implements it. */
export interface Spec extends TurboModule {
  getUtcOffsetMinutes(epochMs: number): number;

  /** `identifierForVendor`, or an empty string before the first unlock after a restart. */
  getVendorId(): string;

  /** Returns and clears the link of the App Intent or quick action. It expires after 10 s. */
  consumePendingLink(): string | null;
  readonly onPendingLink: CodegenTypes.EventEmitter<void>;

  isLocationServicesEnabled(): Promise<boolean>;

  /** A `biasSpanM` of 0 leaves the region to MapKit. No result is an empty array. */
  searchPlacemarks(
    text: string,
    biasLat: number,
    biasLon: number,
    biasSpanM: number,
  ): Promise<Placemark[]>;
  /** No result is an empty array. */
  reverseGeocode(lat: number, lon: number): Promise<Placemark[]>;

  /** The `NSError` code of the iCloud upload of the file at `path`, or 0 if there is no error. */
  getUploadErrorCode(path: string): Promise<number>;
}

export const NativeCuehop = TurboModuleRegistry.getEnforcing<Spec>('NativeCuehop');
