@import '../shared/base.css';
@import './map.css';

.map {
  position: fixed;
  inset: 0;
}
