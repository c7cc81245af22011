import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';

const KNOWN_KINDS = [
  { kind: 'hangul', icon: FileText, ending: /\.hwpx?$/i },
  { kind: 'pdf', icon: FileText, ending: /\.pdf$/i },
  { kind: 'document', icon: FileText, ending: /\.(docx?|txt|rtf)$/i },
  { kind: 'sheet', icon: FileSpreadsheet, ending: /\.(xls[xm]?|csv)$/i },
  { kind: 'slides', icon: Presentation, ending: /\.pp[ts]x?$/i },
  { kind: 'image', icon: FileImage, ending: /\.(jpe?g|png|gif|webp|bmp|heic)$/i },
  { kind: 'archive', icon: FileArchive, ending: /\.(zip|7z|rar|egg|alz)$/i },
] as const;
const OTHER = { kind: 'other', icon: File } as const;

export const fileKindOf = (name: string): (typeof KNOWN_KINDS)[number] | typeof OTHER =>
  KNOWN_KINDS.find(({ ending }) => ending.test(name)) ?? OTHER;
