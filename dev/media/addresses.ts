import { STAND_INS_URL } from '@/dev/addresses';

export const MEDIA_URL = `${STAND_INS_URL}/media`;

export const fileUrl = (key: string, mediaUrl: string): string => `${mediaUrl}/files/${key}`;
