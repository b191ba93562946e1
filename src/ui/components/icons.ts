// One import per icon: the bundler would otherwise ship all of Lucide.
export { default as activity } from 'lucide-react-native/icons/activity';
export { default as check } from 'lucide-react-native/icons/check';
export { default as chevronDown } from 'lucide-react-native/icons/chevron-down';
export { default as chevronLeft } from 'lucide-react-native/icons/chevron-left';
export { default as chevronRight } from 'lucide-react-native/icons/chevron-right';
export { default as chevronsUpDown } from 'lucide-react-native/icons/chevrons-up-down';
export { default as ellipsisVertical } from 'lucide-react-native/icons/ellipsis-vertical';
export { default as folderOpen } from 'lucide-react-native/icons/folder-open';
export { default as library } from 'lucide-react-native/icons/library';
export { default as listPlus } from 'lucide-react-native/icons/list-plus';
export { default as listTree } from 'lucide-react-native/icons/list-tree';
export { default as plus } from 'lucide-react-native/icons/plus';
export { default as search } from 'lucide-react-native/icons/search';
export { default as settings } from 'lucide-react-native/icons/settings';
export { default as triangleAlert } from 'lucide-react-native/icons/triangle-alert';
export { default as x } from 'lucide-react-native/icons/x';
