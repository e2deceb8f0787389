import { ArrowDown } from '@tamagui/lucide-icons/icons/ArrowDown';
import { ArrowLeftRight } from '@tamagui/lucide-icons/icons/ArrowLeftRight';
import { ArrowRight } from '@tamagui/lucide-icons/icons/ArrowRight';
import { ArrowUp } from '@tamagui/lucide-icons/icons/ArrowUp';
import { Award } from '@tamagui/lucide-icons/icons/Award';
import { Baby } from '@tamagui/lucide-icons/icons/Baby';
import { BadgeCheck } from '@tamagui/lucide-icons/icons/BadgeCheck';
import { BedDouble } from '@tamagui/lucide-icons/icons/BedDouble';
import { Bell } from '@tamagui/lucide-icons/icons/Bell';
import { BellOff } from '@tamagui/lucide-icons/icons/BellOff';
import { BookOpen } from '@tamagui/lucide-icons/icons/BookOpen';
import { BookUser } from '@tamagui/lucide-icons/icons/BookUser';
import { Bot } from '@tamagui/lucide-icons/icons/Bot';
import { Briefcase } from '@tamagui/lucide-icons/icons/Briefcase';
import { Building } from '@tamagui/lucide-icons/icons/Building';
import { Building2 } from '@tamagui/lucide-icons/icons/Building2';
import { Calculator } from '@tamagui/lucide-icons/icons/Calculator';
import { Calendar } from '@tamagui/lucide-icons/icons/Calendar';
import { CalendarClock } from '@tamagui/lucide-icons/icons/CalendarClock';
import { Camera } from '@tamagui/lucide-icons/icons/Camera';
import { Check } from '@tamagui/lucide-icons/icons/Check';
import { ChefHat } from '@tamagui/lucide-icons/icons/ChefHat';
import { ChevronDown } from '@tamagui/lucide-icons/icons/ChevronDown';
import { ChevronLeft } from '@tamagui/lucide-icons/icons/ChevronLeft';
import { ChevronRight } from '@tamagui/lucide-icons/icons/ChevronRight';
import { ChevronUp } from '@tamagui/lucide-icons/icons/ChevronUp';
import { CircleAlert } from '@tamagui/lucide-icons/icons/CircleAlert';
import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { CircleHelp } from '@tamagui/lucide-icons/icons/CircleHelp';
import { Clock } from '@tamagui/lucide-icons/icons/Clock';
import { Cloud } from '@tamagui/lucide-icons/icons/Cloud';
import { CloudOff } from '@tamagui/lucide-icons/icons/CloudOff';
import { CloudUpload } from '@tamagui/lucide-icons/icons/CloudUpload';
import { Crop } from '@tamagui/lucide-icons/icons/Crop';
import { Download } from '@tamagui/lucide-icons/icons/Download';
import { ExternalLink } from '@tamagui/lucide-icons/icons/ExternalLink';
import { Eye } from '@tamagui/lucide-icons/icons/Eye';
import { EyeOff } from '@tamagui/lucide-icons/icons/EyeOff';
import { FilePenLine } from '@tamagui/lucide-icons/icons/FilePenLine';
import { FilePlus } from '@tamagui/lucide-icons/icons/FilePlus';
import { FileText } from '@tamagui/lucide-icons/icons/FileText';
import { Files } from '@tamagui/lucide-icons/icons/Files';
import { Fingerprint } from '@tamagui/lucide-icons/icons/Fingerprint';
import { Flag } from '@tamagui/lucide-icons/icons/Flag';
import { FolderArchive } from '@tamagui/lucide-icons/icons/FolderArchive';
import { Globe } from '@tamagui/lucide-icons/icons/Globe';
import { GraduationCap } from '@tamagui/lucide-icons/icons/GraduationCap';
import { Handshake } from '@tamagui/lucide-icons/icons/Handshake';
import { HardHat } from '@tamagui/lucide-icons/icons/HardHat';
import { Headset } from '@tamagui/lucide-icons/icons/Headset';
import { Heart } from '@tamagui/lucide-icons/icons/Heart';
import { History } from '@tamagui/lucide-icons/icons/History';
import { Home } from '@tamagui/lucide-icons/icons/Home';
import { Hourglass } from '@tamagui/lucide-icons/icons/Hourglass';
import { IdCard } from '@tamagui/lucide-icons/icons/IdCard';
import { Image } from '@tamagui/lucide-icons/icons/Image';
import { Inbox } from '@tamagui/lucide-icons/icons/Inbox';
import { Info } from '@tamagui/lucide-icons/icons/Info';
import { JapaneseYen } from '@tamagui/lucide-icons/icons/JapaneseYen';
import { Landmark } from '@tamagui/lucide-icons/icons/Landmark';
import { Languages } from '@tamagui/lucide-icons/icons/Languages';
import { Lightbulb } from '@tamagui/lucide-icons/icons/Lightbulb';
import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { Lock } from '@tamagui/lucide-icons/icons/Lock';
import { LogOut } from '@tamagui/lucide-icons/icons/LogOut';
import { Mail } from '@tamagui/lucide-icons/icons/Mail';
import { Map as MapIcon } from '@tamagui/lucide-icons/icons/Map';
import { MapPin } from '@tamagui/lucide-icons/icons/MapPin';
import { MessageCircle } from '@tamagui/lucide-icons/icons/MessageCircle';
import { Moon } from '@tamagui/lucide-icons/icons/Moon';
import { PenLine } from '@tamagui/lucide-icons/icons/PenLine';
import { Pencil } from '@tamagui/lucide-icons/icons/Pencil';
import { Phone } from '@tamagui/lucide-icons/icons/Phone';
import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { PlaneLanding } from '@tamagui/lucide-icons/icons/PlaneLanding';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { Printer } from '@tamagui/lucide-icons/icons/Printer';
import { RefreshCw } from '@tamagui/lucide-icons/icons/RefreshCw';
import { RotateCw } from '@tamagui/lucide-icons/icons/RotateCw';
import { Scale } from '@tamagui/lucide-icons/icons/Scale';
import { ScanLine } from '@tamagui/lucide-icons/icons/ScanLine';
import { Search } from '@tamagui/lucide-icons/icons/Search';
import { Send } from '@tamagui/lucide-icons/icons/Send';
import { Settings } from '@tamagui/lucide-icons/icons/Settings';
import { ShieldCheck } from '@tamagui/lucide-icons/icons/ShieldCheck';
import { Ship } from '@tamagui/lucide-icons/icons/Ship';
import { Smartphone } from '@tamagui/lucide-icons/icons/Smartphone';
import { Sparkles } from '@tamagui/lucide-icons/icons/Sparkles';
import { TrainFront } from '@tamagui/lucide-icons/icons/TrainFront';
import { Trash2 } from '@tamagui/lucide-icons/icons/Trash2';
import { TriangleAlert } from '@tamagui/lucide-icons/icons/TriangleAlert';
import { Undo2 } from '@tamagui/lucide-icons/icons/Undo2';
import { User } from '@tamagui/lucide-icons/icons/User';
import { UserCheck } from '@tamagui/lucide-icons/icons/UserCheck';
import { UserPlus } from '@tamagui/lucide-icons/icons/UserPlus';
import { Users } from '@tamagui/lucide-icons/icons/Users';
import { Wallet } from '@tamagui/lucide-icons/icons/Wallet';
import { WifiOff } from '@tamagui/lucide-icons/icons/WifiOff';
import { X } from '@tamagui/lucide-icons/icons/X';
import { ZoomIn } from '@tamagui/lucide-icons/icons/ZoomIn';
import { ZoomOut } from '@tamagui/lucide-icons/icons/ZoomOut';

/** Lucide icons by their kebab-case names. */
export const ICONS = {
  'arrow-down': ArrowDown,
  'arrow-left-right': ArrowLeftRight,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  award: Award,
  baby: Baby,
  'badge-check': BadgeCheck,
  'bed-double': BedDouble,
  bell: Bell,
  'bell-off': BellOff,
  'book-open': BookOpen,
  'book-user': BookUser,
  bot: Bot,
  briefcase: Briefcase,
  building: Building,
  'building-2': Building2,
  calculator: Calculator,
  calendar: Calendar,
  'calendar-clock': CalendarClock,
  camera: Camera,
  check: Check,
  'chef-hat': ChefHat,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-help': CircleHelp,
  clock: Clock,
  cloud: Cloud,
  'cloud-off': CloudOff,
  'cloud-upload': CloudUpload,
  crop: Crop,
  download: Download,
  'external-link': ExternalLink,
  eye: Eye,
  'eye-off': EyeOff,
  'file-pen-line': FilePenLine,
  'file-plus': FilePlus,
  'file-text': FileText,
  files: Files,
  fingerprint: Fingerprint,
  flag: Flag,
  'folder-archive': FolderArchive,
  globe: Globe,
  'graduation-cap': GraduationCap,
  handshake: Handshake,
  'hard-hat': HardHat,
  headset: Headset,
  heart: Heart,
  history: History,
  home: Home,
  hourglass: Hourglass,
  'id-card': IdCard,
  image: Image,
  inbox: Inbox,
  info: Info,
  'japanese-yen': JapaneseYen,
  landmark: Landmark,
  languages: Languages,
  lightbulb: Lightbulb,
  'list-checks': ListChecks,
  lock: Lock,
  'log-out': LogOut,
  mail: Mail,
  map: MapIcon,
  'map-pin': MapPin,
  'message-circle': MessageCircle,
  moon: Moon,
  'pen-line': PenLine,
  pencil: Pencil,
  phone: Phone,
  plane: Plane,
  'plane-landing': PlaneLanding,
  plus: Plus,
  printer: Printer,
  'refresh-cw': RefreshCw,
  'rotate-cw': RotateCw,
  scale: Scale,
  'scan-line': ScanLine,
  search: Search,
  send: Send,
  settings: Settings,
  'shield-check': ShieldCheck,
  ship: Ship,
  smartphone: Smartphone,
  sparkles: Sparkles,
  'train-front': TrainFront,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  'undo-2': Undo2,
  user: User,
  'user-check': UserCheck,
  'user-plus': UserPlus,
  users: Users,
  wallet: Wallet,
  'wifi-off': WifiOff,
  x: X,
  'zoom-in': ZoomIn,
  'zoom-out': ZoomOut,
};
