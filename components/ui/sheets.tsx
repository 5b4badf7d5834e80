import type { ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface SheetRequest {
  title: string;
  /** Takes most of the screen's height, and leaves scrolling to its content: for lists. */
  tall?: boolean;
  /** Drawn above the navigator, so it can use the store but not a screen's focus (`useWatch`). */
  render(close: () => void): ReactNode;
  /** Called when it closes for any reason, or another sheet takes its place. */
  onClose?(): void;
}

export interface SheetAction {
  icon: IconName;
  title: string;
  destructive?: boolean;
  href?: string;
  onPress?(): void;
  /** For opening one of the system's sheets, which iOS can't do from a menu that is closing. The menu closes afterwards. */
  whileOpen?(): Promise<unknown>;
}

let current: (SheetRequest & { key: number }) | null = null;
let opened = 0;
const listeners = new Set<() => void>();

function show(request: SheetRequest | null): void {
  // A sheet moves only for a keyboard that opens after it, so one that is already up would cover it.
  if (request && Platform.OS !== 'web') Keyboard.dismiss();
  const previous = current;
  current = request && { ...request, key: ++opened };
  listeners.forEach((listener) => listener());
  previous?.onClose?.();
}

/** The state that `SheetHost` draws. The app has one sheet whose content changes, since iOS shows one modal at a time. */
export const sheetState = {
  current: () => current,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const openSheet = (request: SheetRequest): void => show(request);
export const closeSheet = (): void => show(null);

export function openMenu(title: string, actions: readonly (SheetAction | false | null | undefined)[]): void {
  const rows = actions.filter((action) => !!action);
  openSheet({
    title,
    render: (close) =>
      rows.map(({ icon, title: rowTitle, destructive, href, onPress, whileOpen }) => (
        <Tap
          key={rowTitle}
          href={href}
          className="min-h-[52px] flex-row items-center gap-4 px-5 py-3 web:hover:bg-white/5"
          onPress={() => {
            if (whileOpen) return void whileOpen().finally(close);
            close();
            onPress?.();
          }}
        >
          <Icon name={icon} color={destructive ? 'bad' : 'soft'} />
          <Txt variant="control" weight="plain" color={destructive ? 'bad' : 'ink'} className="flex-1">
            {rowTitle}
          </Txt>
        </Tap>
      )),
  });
}

interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

/** Resolves to false when the sheet is dismissed. */
export function askToConfirm({ title, message, confirm, cancel = 'Cancel', destructive }: Question): Promise<boolean> {
  return new Promise((resolve) =>
    openSheet({
      title,
      onClose: () => resolve(false),
      render: (close) => (
        <View className="gap-2.5 px-5 pb-2">
          <Txt color="soft" className="mb-2">
            {message}
          </Txt>
          <Button
            title={confirm}
            look={destructive ? 'danger' : 'main'}
            onPress={() => {
              resolve(true);
              close();
            }}
          />
          <Button title={cancel} look="quiet" onPress={close} />
        </View>
      ),
    }),
  );
}
