<resources>
    <color name="surface">#101114</color>
    <color name="accent">#FF9A6B</color>
</resources>
