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
  /** Called when it closes for any reason, but not when another sheet opens over it. */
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

export interface OpenSheet extends SheetRequest {
  key: number;
  /** Returns to the sheet beneath, if there is one. Any that are over this one close with it. */
  close(): void;
}

let stack: readonly OpenSheet[] = [];
let opened = 0;
const listeners = new Set<() => void>();

function show(sheets: readonly OpenSheet[]): void {
  const closed = stack.filter((sheet) => !sheets.includes(sheet));
  stack = sheets;
  listeners.forEach((listener) => listener());
  closed.reverse().forEach(({ onClose }) => onClose?.());
}

/** The sheets beneath the one that matches, or all of them if none does. */
function beneath(matches: (sheet: OpenSheet) => boolean): readonly OpenSheet[] {
  const index = stack.findIndex(matches);
  return index < 0 ? stack : stack.slice(0, index);
}

/** The state that `SheetHost` draws. All sheets share one modal, since iOS shows one at a time. */
export const sheetState = {
  stack: () => stack,
  current: () => stack.at(-1) ?? null,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Opens over any sheet that is open. One of the same title gives way, so that a double tap doesn't leave two. */
export function openSheet(request: SheetRequest): void {
  // A sheet moves only for a keyboard that opens after it, so one that is already up would cover it.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  const key = ++opened;
  const close = (): void => show(beneath((sheet) => sheet.key === key));
  show([...beneath(({ title }) => title === request.title), { ...request, key, close }]);
}

/** Closes the open sheet and all beneath it, for leaving the screen that they belong to. */
export const closeSheet = (): void => stack[0]?.close();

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
