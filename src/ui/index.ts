// By name, since `export *` would evaluate every one of these at start-up.
export { heading, LEAVES_FOCUS, setAnnouncementsMuted, toggled, useAnnouncement, useLargeText } from './accessibility';
export { ActiveScreen } from './activeScreen';
export { Banner, type BannerProps } from './Banner';
export { Button, type Action } from './Button';
export { Card, Divider } from './Card';
export { Chip } from './Chip';
export { CrashGuard, OnCrash } from './CrashGuard';
export { DoubleTapShield } from './DoubleTapShield';
export { EmptyState, type EmptyStateProps } from './EmptyState';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ListRow, type ListRowProps } from './ListRow';
export { ActionMenu, MenuButton, type MenuItem } from './overlay/ActionMenu';
export { confirm } from './overlay/confirm';
export { ConfirmDialog } from './overlay/ConfirmDialog';
export { OverlayProviders } from './overlay/context';
export { OverlayHost } from './overlay/OverlayHost';
export { Sheet } from './overlay/Sheet';
export { showToast } from './overlay/toast';
export { ToastFloor, useToastClearance } from './overlay/toastRoom';
export { ProgressBar, Spinner } from './Progress';
export { Screen } from './Screen';
export { SectionLabel } from './SectionLabel';
export { slide } from './slide';
export { Text, type Tone, type TextProps } from './Text';
export { TextField, type TextFieldHandle, type TextFieldProps } from './TextField';
export {
  FLOATING_SHADOW,
  GUTTER,
  HIGHLIGHTER,
  makeStyles,
  PAPER_THEMES,
  RADIUS,
  READABLE_WIDTH,
  TOUCH_TARGET,
  useColors,
  useIsDark,
  type Colors,
} from './theme';
export { ThemeRoot } from './ThemeRoot';
export { TopBar } from './TopBar';
export { Touchable } from './Touchable';
export { useBackButton } from './useBackButton';
export { VirtualList } from './VirtualList';
export { withMatches } from './withMatches';
