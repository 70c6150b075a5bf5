@import '../shared/sheet.css';
