<resources>
    <color name="accent">#B53C10</color>
    <color name="logo_background">#FF7F50</color>
    <color name="screen_background">#FFFDFB</color>
</resources>
