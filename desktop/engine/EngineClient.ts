import type { Access } from 'storage-module';
import { MEDIA_EXTENSIONS } from '../../src/hooks/fileIndex/rules/kinds';

/** Lines to and from one engine process. `host/Host.kt` describes them. */
export interface EngineLink {
  send(line: string): void;
  close(): void;
}

export interface LinkEvents {
  onLine(line: string): void;
  onClose(): void;
}

export interface ClientOptions {
  connect(events: LinkEvents): EngineLink;
  access: Access;
  /** What the media index marks, by their paths below internal storage. */
  favourites?: readonly string[];
  /** Stands for the system's delete dialog. It rejects if that cannot be shown. */
  confirmDeletion(count: number): Promise<boolean>;
  /** Told when the engine dies. Returns the message with which the calls under way fail. */
  onStopped(): string;
}

type Argument = string | number | boolean;

interface Pending {
  resolve(json: string): void;
  reject(error: Error): void;
}

/** Calls the engine. If it has died, the next call starts another. */
export class EngineClient {
  private link: EngineLink | null = null;
  private access: Access;
  private callCount = 0;
  private readonly pending = new Map<string, Pending>();

  constructor(private readonly options: ClientOptions) {
    this.access = options.access;
  }

  call(method: string, ...args: Argument[]): Promise<string> {
    const link = this.link ?? this.connect();
    const number = String(++this.callCount);
    return new Promise((resolve, reject) => {
      this.pending.set(number, { resolve, reject });
      link.send([number, method, ...args.map(encodeURIComponent)].join('\t'));
    });
  }

  /** Null when the file is gone. */
  async pathOf(indexId: string, id: number): Promise<string | null> {
    return JSON.parse(await this.call('pathOf', indexId, id)) as string | null;
  }

  async setAccess(change: Partial<Access>): Promise<Access> {
    this.access = { ...this.access, ...change };
    const { allFiles, media, photoLocations } = this.access;
    await this.call('setAccess', allFiles, media, photoLocations, MEDIA_EXTENSIONS.join(' '));
    return this.access;
  }

  /** Ends the engine at once. */
  close(): void {
    this.link?.close();
    this.onClose(this.link);
  }

  private connect(): EngineLink {
    const link: EngineLink = this.options.connect({
      onLine: line => this.link === link && this.onLine(line),
      onClose: () => this.onClose(link),
    });
    this.link = link;
    // If this fails, so does the call behind it.
    this.setAccess({}).catch(() => {});
    this.call('setFavourites', ...(this.options.favourites ?? [])).catch(() => {});
    return link;
  }

  private onLine(line: string): void {
    const [number = '', status, json = ''] = line.split('\t');
    if (status === 'ask') {
      const link = this.link;
      this.options
        .confirmDeletion(Number(json))
        .then(
          isAllowed => (isAllowed ? 'allowed' : 'declined'),
          () => 'failed',
        )
        .then(answer => (this.link === link ? this.call('answer', answer) : null))
        .catch(() => this.close());
      return;
    }
    const call = this.pending.get(number);
    this.pending.delete(number);
    if (status === 'ok') call?.resolve(json);
    else call?.reject(new Error(JSON.parse(json) as string));
  }

  private onClose(link: EngineLink | null): void {
    if (!link || this.link !== link) return;
    this.link = null;
    const error = new Error(this.options.onStopped());
    for (const call of this.pending.values()) call.reject(error);
    this.pending.clear();
  }
}
