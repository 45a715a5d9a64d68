// Metro loads a named re-export on first use, but loads `export *` at once.
export { ActionBar } from './ActionBar';
export { Avatar } from './Avatar';
export { Button, type ButtonProps } from './Button';
export { Card } from './Card';
export { BarChart } from './charts/BarChart';
export { BarList } from './charts/BarList';
export { LineChart } from './charts/LineChart';
export { Chip, ChipRow } from './Chip';
export { Columns, Column } from './Columns';
export { createLazyComponent } from './createLazyComponent';
export { DetailList } from './DetailList';
export { EmptyState, ErrorState, OfflineState } from './EmptyState';
export { FAB_CLEARANCE, Fab } from './Fab';
export { Fade } from './Fade';
export { ChoiceRow } from './form/ChoiceRow';
export { DateField } from './form/DateField';
export { FieldError, Field } from './form/Field';
export {
  FormTextField,
  FormSelectField,
  FormMultiSelectField,
  FormSegmentedField,
  FormSwitchField,
  FormDateField,
} from './form/formFields';
export { OptionSheet } from './form/OptionSheet';
export { SearchField } from './form/SearchField';
export { SelectField, MultiSelectField, SelectChip } from './form/SelectField';
export { Stepper } from './form/Stepper';
export { SwitchField } from './form/SwitchField';
export { InputBox, TextField } from './form/TextField';
export { useConfirmDiscard, useDiscardGuard } from './form/useDiscardGuard';
export { FormScrollView } from './FormScrollView';
export { Icon, type IconName } from './Icon';
export { IconButton, type IconButtonProps } from './IconButton';
export { IconTile } from './IconTile';
export { InertView } from './InertView';
export { joinClasses } from './joinClasses';
export { ListRow, type ListRowProps } from './ListRow';
export { Logo } from './Logo';
export { Notice } from './Notice';
export { toggleValue, type Option } from './Option';
export { ActionSheet, ActionMenu, type MenuAction } from './overlay/ActionMenu';
export { useChoice, useConfirm } from './overlay/ChoiceDialog';
export { FullScreenLayer } from './overlay/FullScreenLayer';
export { OverlayProvider } from './overlay/OverlayProvider';
export { Sheet } from './overlay/Sheet';
export { useToast } from './overlay/Toast';
export { ProgressBar } from './ProgressBar';
export { QueryState } from './QueryState';
export { RowGroup } from './RowGroup';
export { Screen } from './Screen';
export { CONTENT_WIDTH_CLASSES, useRefreshControl, ScreenBody } from './ScreenBody';
export { ScreenFrameContext, type ScreenFrame } from './ScreenFrame';
export { Hero } from './ScreenHeader';
export { SectionTitle } from './SectionTitle';
export { SegmentedControl } from './SegmentedControl';
export { Skeleton, SkeletonList } from './Skeleton';
export { StatCard, type StatDetail } from './StatCard';
export { SwipeRow, type SwipeAction } from './SwipeRow';
export { Table, type TableColumn } from './Table';
export { Tabs } from './Tabs';
export { Tag, type TagProps } from './Tag';
export { Text } from './Text';
export { VirtualList, type VirtualListRef } from './VirtualList';
