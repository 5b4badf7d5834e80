import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  online: boolean;
  foreground: boolean;
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { online: true, foreground: true } as DeviceState,
  reducers: {
    deviceChanged: (device, { payload }: PayloadAction<Partial<DeviceState>>) => void Object.assign(device, payload),
  },
  selectors: { selectIsOnline: (device) => device.online, selectIsForeground: (device) => device.foreground },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
