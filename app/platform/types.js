/**
 * Every path is relative, because iOS moves the app's directory on an update.
 *
 * @typedef {object} FileAdapter
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} write Atomic: a reader never sees a partial file.
 * @property {(path: string) => Promise<Uint8Array>} read
 * @property {(path: string) => Promise<boolean>} exists
 * @property {(path: string) => Promise<string>} getUri Valid until the app exits.
 * @property {(path: string) => Promise<Uint8Array | { uri: string }>} getRequestBody The file as the platform's HTTP
 *   client sends it.
 * @property {(directory: string) => Promise<string[]>} list The paths of the files in `directory`.
 * @property {(path: string) => Promise<void>} remove Takes a file or a directory, present or not.
 * @property {() => Promise<void>} clearTemporaryFiles Removes the copies that sharing, printing and capture leave.
 */

/**
 * The files that the camera, the pickers and the image adapter produce, addressed by URI.
 *
 * @typedef {object} TemporaryFileAdapter
 * @property {(uri: string) => Promise<number>} getByteCount Does not read the file.
 * @property {(uri: string) => Promise<Uint8Array>} read
 * @property {(bytes: Uint8Array) => Promise<string>} writeJpeg
 * @property {(bytes: Uint8Array) => Promise<string>} writeBmp
 * @property {(uri: string) => Promise<void>} remove
 */

/**
 * @typedef {{ uri: string, fileName: string }} PickedFile
 *
 * @typedef {object} PickerAdapter Each function resolves to an empty array when the user cancels.
 * @property {(options: { isMultiple: boolean }) => Promise<PickedFile[]>} pickPhotos
 * @property {(options: { isMultiple: boolean }) => Promise<PickedFile[]>} pickFiles
 */

/**
 * @typedef {{ x: number, y: number, width: number, height: number }} Rectangle
 * @typedef {{ uri: string, width: number, height: number }} ImageFile
 *
 * @typedef {object} RenderOptions Applied in the order listed, in whole pixels of the upright image.
 * @property {Rectangle} [crop]
 * @property {{ width: number, height: number }} [size]
 * @property {number} [maxSide] Shrinks the image to fit when `size` is absent.
 * @property {number} [rotationDegrees] Clockwise.
 * @property {number} quality From 0 to 1.
 *
 * @typedef {object} ImageAdapter
 * @property {(uri: string, options: RenderOptions) => Promise<ImageFile>} renderJpeg Decodes any image that the system
 *   can, applies its EXIF orientation, and writes a temporary baseline JPEG with none of the source's metadata.
 * @property {(uri: string, options: Omit<RenderOptions, 'quality'>) => Promise<ImageFile>} renderPng Likewise, and
 *   keeps transparency.
 */

/**
 * @typedef {{ id: string, fireAt: Date, title: string, body: string, data: Record<string, string> }} LocalNotification
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 */

/**
 * @typedef {object} NotificationAdapter
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(name: string) => Promise<void>} setChannelName The name that Android's settings show.
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {(notification: LocalNotification) => Promise<void>} schedule Replaces the notification with the same id.
 * @property {(id: string) => Promise<void>} cancel
 * @property {(listener: (data: Record<string, string>) => void) => () => void} subscribeToTaps Also reports the tap
 *   that launched the app.
 */

/**
 * @typedef {object} SharedFile
 * @property {string} fileName
 * @property {string} mime
 * @property {Uint8Array | Uint8Array[]} bytes A ZIP is in chunks, since joining them would double its memory.
 */

/** @typedef {{ promptMessage: string, cancelLabel: string }} BiometricPromptText */

/**
 * Everything that differs between a phone and a browser. A `subscribe` function returns its unsubscribe function.
 *
 * @typedef {object} Platform
 * @property {{ getItem(key: string): Promise<string | null>, setItem(key: string, value: string): Promise<void>,
 *   removeItem(key: string): Promise<void> }} secureStorage
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} keyValueStorage
 * @property {FileAdapter} files
 * @property {TemporaryFileAdapter} temporaryFiles
 * @property {PickerAdapter} pickers
 * @property {ImageAdapter} images
 * @property {{ readBytes(assetModule: number | string): Promise<Uint8Array> }} assets
 * @property {{ shareFile(file: SharedFile): Promise<void> }} sharing
 * @property {{ printPdf(bytes: Uint8Array): Promise<void> }} printing
 * @property {{ savePhoto(photo: { fileName: string, bytes: Uint8Array }): Promise<'saved' | 'denied'> }} photoLibrary
 * @property {NotificationAdapter} notifications
 * @property {{ getIsOnline(): Promise<boolean>, subscribe(listener: (isOnline: boolean) => void): () => void }} network
 * @property {{ subscribe(listener: (state: 'active' | 'inactive' | 'background') => void): () => void }} appState
 * @property {{ openUrl(url: string): Promise<void>, openSettings(): Promise<void> }} links
 * @property {{ playSelection(): void, playSuccess(): void, playWarning(): void }} haptics
 * @property {{ createId(): string }} ids
 * @property {{ isAvailable(): Promise<boolean>, authenticate(text: BiometricPromptText): Promise<boolean> }} biometrics
 * @property {{ prevent(): Promise<void>, allow(): Promise<void> }} screenCapture
 * @property {{ setAccountId(accountId: string | null): void, reportError(error: Error): void }} crashReports
 * @property {{ name: string, languageCodes: string[], appVersion: string }} device
 */

export {};
